import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';

import type { FormDraft } from './useFormDraft';

type DetailRoute =
  | { name: 'ObservationDetail'; params: { observationId: string } }
  | { name: 'AnnotationDetail'; params: { annotationId: string } };

/**
 * Returns a function that stores a record, deletes its draft and opens its detail screen. After a
 * failure it shows the cause and leaves the form and the draft as they are.
 */
export function useRecordSaving(draft: FormDraft, isEdit: boolean) {
  const navigation = useNavigation();
  const { device } = useAdapters();
  const runAction = useReportedAction();
  // An edit returns to the detail screen that it came from, if there is one.
  const createAction = isEdit ? StackActions.popTo : StackActions.replace;

  return (storeRecord: () => Promise<unknown>, { name, params }: DetailRoute) =>
    runAction(async () => {
      await storeRecord();
      await draft.discard();
      device.playHaptic('success');
      Keyboard.dismiss();
      navigation.dispatch(createAction(name, params));
    });
}
