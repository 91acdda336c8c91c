import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import get from 'lodash/get';
import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';

/** The value that a pushed screen hands back. It travels as a route param of the caller. */
export interface ScreenResult<Value> {
  paramName: string;
  schema: z.ZodType<Value>;
}

/** Calls `onResult` once per result. Returns the `callerKey` param for the pushed screen. */
export function useScreenResult<Value>(
  { paramName, schema }: ScreenResult<Value>,
  onResult: (value: Value) => void,
): string {
  const navigation = useNavigation();
  const route = useRoute();
  const param: unknown = get(route.params, paramName);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (param === undefined) return;
    navigation.dispatch(CommonActions.setParams({ [paramName]: undefined }));
    handleResult(schema.parse(param));
  }, [navigation, param, paramName, schema]);

  return route.key;
}

/** Returns a function that closes this screen and delivers a result to the caller's screen. */
export function useReturnResult<Value>(
  { paramName }: ScreenResult<Value>,
  callerKey: string,
): (value: Value) => void {
  const navigation = useNavigation();
  return (value) => {
    navigation.dispatch({ ...CommonActions.setParams({ [paramName]: value }), source: callerKey });
    navigation.goBack();
  };
}
