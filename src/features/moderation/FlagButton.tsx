import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';

import type { FlagTarget } from './FlagRecordScreen';

/** Ends the detail screen of another person's record. */
export function FlagButton({ target }: { target: FlagTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="outline"
      icon="flag-outline"
      className="mx-4 mt-4"
      label={t('moderation.flag.action')}
      onPress={() => navigation.navigate('FlagRecord', target)}
    />
  );
}
