import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/Badge';
import { Icon } from '~/components/Icon';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Section } from '~/components/layout/Section';
import { LinkRow } from '~/components/lists/LinkRow';
import { LocalKnowledgeQuote } from '~/components/LocalKnowledgeQuote';
import { Text } from '~/components/Text';
import type { OwnObservation } from '~/db/recordTypes';
import { IdentificationSection } from '~/features/identification/IdentificationSection';
import { FlagButton } from '~/features/moderation/FlagButton';
import { ReviewOutcomeNotice } from '~/features/moderation/ReviewOutcomeNotice';
import { RecordStatusBadge } from '~/features/records/RecordStatusBadge';
import { getObscuringReason } from '~/features/sharing/obscuringReason';
import { useLocalKnowledgeAudience } from '~/features/sharing/useLocalKnowledgeAudience';
import { useSpecies } from '~/features/species/useSpecies';
import { useSpeciesName } from '~/features/species/useSpeciesName';

import { KeyFacts } from './KeyFacts';
import { NameHeading } from './NameHeading';
import type { ObservationView } from './observationView';
import { PhotoCarousel } from './PhotoCarousel';
import { PlaceSection } from './PlaceSection';
import { ProvenanceSection } from './ProvenanceSection';
import { SyncFailureNotice } from './SyncFailureNotice';

type Props = { observation: ObservationView; ownRecord?: OwnObservation };

export function ObservationContent({ observation, ownRecord }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notes, localKnowledge } = observation;
  const species = useSpecies(observation.speciesId) ?? observation.species;
  const name = useSpeciesName(species) ?? observation.freeTextName ?? '';
  const isOnServer = !ownRecord || ownRecord.serverCopy !== null;
  const audience = useLocalKnowledgeAudience(observation);
  const status = ownRecord?.status ?? (observation.isFlagged ? 'flagged' : null);

  const badges = (
    <>
      {status && <RecordStatusBadge status={status} review={ownRecord?.serverCopy?.review} />}
      {observation.isPositionRounded && (
        <Badge icon="eye-off-outline" tone="info" label={t('observations.obscured.short')} />
      )}
      {observation.isSample && <Badge label={t('common.sample')} />}
    </>
  );

  // It comes first on a record that still needs a name.
  const identification = isOnServer && <IdentificationSection observation={observation} />;

  return (
    <ScrollContent>
      <PhotoCarousel photos={observation.photos} group={species?.group} />
      <View className="gap-4 border-b border-divider bg-surface p-4">
        <NameHeading species={species} freeTextName={observation.freeTextName} badges={badges} />
        {ownRecord && <SyncFailureNotice record={ownRecord} />}
        {ownRecord && <ReviewOutcomeNotice record={ownRecord} />}
        <KeyFacts observation={observation} />
      </View>
      {species && (
        <LinkRow
          label={t('observations.detail.aboutSpecies')}
          leading={<Icon name="book-outline" size={22} tone="brand" />}
          onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id })}
        />
      )}
      {!species && identification}
      <PlaceSection
        observation={observation}
        obscuringReason={getObscuringReason(observation, species)}
      />
      {notes ? (
        <Section title={t('observations.notes.label')}>
          <Text selectable tone="secondary">
            {notes}
          </Text>
        </Section>
      ) : null}
      {localKnowledge ? (
        <Section
          title={t('observations.localKnowledge.label')}
          note={observation.isOwner ? audience : undefined}
        >
          {observation.isOwner ? (
            <Text selectable tone="secondary">
              {localKnowledge}
            </Text>
          ) : (
            <LocalKnowledgeQuote text={localKnowledge} communityName={observation.communityName} />
          )}
        </Section>
      ) : null}
      {species && identification}
      <ProvenanceSection observation={observation} />
      {!observation.isOwner && (
        <FlagButton
          target={{
            kind: 'observation',
            id: observation.id,
            title: name,
            isProjectOnly: observation.sharing === 'project',
          }}
        />
      )}
    </ScrollContent>
  );
}
