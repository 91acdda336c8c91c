import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProjectRow } from '~/features/sharing/ProjectRow';
import { SharingFields } from '~/features/sharing/SharingFields';

import { OptionalSection } from './OptionalSection';
import { useObservationField } from './useObservationField';

export function SharingSection({ isThreatened }: { isThreatened: boolean }) {
  const { t } = useTranslation();
  const { value, setValue } = useObservationField('sharingSettings');

  return (
    <View className="mt-3 border-t border-divider">
      <ProjectRow settings={value} onChange={setValue} />
      <OptionalSection
        icon="eye-outline"
        title={t('observations.sharing.label')}
        summary={t(`observations.sharing.${value.sharing}`)}
      >
        <View className="-mx-4 -mb-4">
          <SharingFields
            settings={value}
            onChange={setValue}
            isAlwaysObscured={isThreatened}
            blurDescription={t(`observations.obscured.${isThreatened ? 'threatened' : 'blurred'}`)}
          />
        </View>
      </OptionalSection>
    </View>
  );
}
