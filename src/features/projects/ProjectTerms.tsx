import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import { SHARING_ICONS } from '~/features/sharing/sharingSettings';
import { useFormat } from '~/hooks/useFormat';
import { toIndiaInstant } from '~/lib/dates';

type Props = { terms: Schemas['Project'] | Schemas['Invitation'] };

/** What members agree to: the consent note, the default sharing and the local-knowledge switch. */
export function ProjectTerms({ terms }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { consentNote, defaultSharing, allowsLocalKnowledge, communityName, consentedOn } = terms;

  return (
    <View className="gap-3">
      {consentNote !== '' && (
        <View className="gap-1 rounded-xl bg-warm p-3">
          <Text variant="caption" weight="semibold" tone="secondary">
            {t('projects.consentNote')}
          </Text>
          <Text variant="small" selectable>
            {consentNote}
          </Text>
        </View>
      )}
      <Term icon={SHARING_ICONS[defaultSharing]} text={t(`projects.terms.${defaultSharing}`)} />
      {allowsLocalKnowledge && consentedOn ? (
        <Term
          icon="chatbubbles-outline"
          text={t('projects.terms.knowledgeShown', {
            community: communityName,
            date: formatDate(toIndiaInstant(consentedOn)),
          })}
        />
      ) : (
        <Term icon="eye-off-outline" text={t('projects.terms.knowledgeHidden')} />
      )}
    </View>
  );
}

function Term({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} tone="brand" />
      <Text variant="small" tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
