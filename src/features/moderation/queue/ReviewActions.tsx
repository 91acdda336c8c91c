import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { useReportedAction } from '~/hooks/useReportedAction';

import { useReviewDecision } from '../useReviewDecision';

type Props = { review: Schemas['Review']; recordTitle: string };

export function ReviewActions({ review: { id, state }, recordTitle }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decision = useReviewDecision(id);
  const runAction = useReportedAction();
  const isHidden = state === 'hidden';
  const directAction = isHidden ? 'unhide' : 'approve';

  function openMessageForm(action: 'hide' | 'request_edit') {
    navigation.navigate('ReviewMessage', { reviewId: id, recordTitle, action });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {!isHidden && (
        <Button
          isCompact
          variant="danger"
          className="grow"
          label={t('moderation.actions.hide')}
          onPress={() => openMessageForm('hide')}
        />
      )}
      {(state === 'pending' || state === 'edited') && (
        <Button
          isCompact
          variant="outline"
          className="grow"
          label={t('moderation.actions.request_edit')}
          onPress={() => openMessageForm('request_edit')}
        />
      )}
      <Button
        isCompact
        variant={isHidden ? 'tonal' : 'primary'}
        icon={isHidden ? 'arrow-undo-outline' : 'checkmark'}
        className="grow"
        label={t(`moderation.actions.${directAction}`)}
        isLoading={decision.isPending}
        onPress={() => void runAction(() => decision.mutateAsync({ action: directAction }))}
      />
    </View>
  );
}
