import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ErrorAnchor, ErrorScrollContent } from '~/components/forms/ErrorScrollContent';
import type { FormDraft } from '~/features/drafts/useFormDraft';
import { getObscuringReason } from '~/features/sharing/obscuringReason';
import { SaveBar } from '~/features/sharing/SaveBar';
import { SpeciesSearchBar } from '~/features/species/SpeciesSearchBar';

import { CountField } from './CountField';
import { DateSection } from './DateSection';
import { LifeStageSection } from './LifeStageSection';
import { LocationSection } from './LocationSection';
import { OBSERVATION_LIMITS } from './observationSchema';
import { PhotoOriginQuestion } from './PhotoOriginQuestion';
import { PhotosSection } from './PhotosSection';
import { SharingSection } from './SharingSection';
import { SpeciesSection } from './SpeciesSection';
import { LocalKnowledgeSection, NotesSection } from './TextSections';
import { useObservationField } from './useObservationField';
import { usePhotoPicking } from './usePhotoPicking';
import { usePinField } from './usePinField';
import { useSpeciesField } from './useSpeciesField';

const FIELD_ORDER = [
  'photoOrigin',
  'freeTextName',
  'pin',
  'count',
  'observedAt',
  'notes',
  'localKnowledge',
];

type Props = { draft: FormDraft; header: ReactNode; onSave: () => void };

export function ObservationFields({ draft, header, onSave }: Props) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState();
  const photoPicking = usePhotoPicking(draft);
  const pinField = usePinField();
  const { speciesId, species, hasName, ...search } = useSpeciesField();
  const { sharing, blurLocation } = useObservationField('sharingSettings').value;

  const reason = hasName ? getObscuringReason({ speciesId, blurLocation }, species) : null;
  const isObscuredBySpecies = sharing !== 'private' && reason !== null && reason !== 'blurred';

  return (
    <>
      <ErrorScrollContent fieldOrder={FIELD_ORDER}>
        {header}
        <PhotosSection picking={photoPicking} group={species?.group} />
        <ErrorAnchor name="photoOrigin">
          <PhotoOriginQuestion onPlacePin={pinField.placePin} />
        </ErrorAnchor>
        <ErrorAnchor name="freeTextName">
          <SpeciesSection
            species={species}
            obscuringMessage={
              isObscuredBySpecies ? t(`observations.obscured.${reason}`) : undefined
            }
            onSearch={search.openSearch}
            onSelect={search.selectSpecies}
          />
        </ErrorAnchor>
        <ErrorAnchor name="pin">
          <LocationSection field={pinField} />
        </ErrorAnchor>
        <ErrorAnchor name="count">
          <CountField />
        </ErrorAnchor>
        <ErrorAnchor name="observedAt">
          <DateSection />
        </ErrorAnchor>
        <LifeStageSection kingdom={species?.kingdom} />
        <ErrorAnchor name="notes">
          <NotesSection />
        </ErrorAnchor>
        <ErrorAnchor name="localKnowledge">
          <LocalKnowledgeSection />
        </ErrorAnchor>
        <SharingSection isThreatened={reason === 'threatened'} />
      </ErrorScrollContent>
      {search.isSearching ? (
        <>
          <Pressable
            accessible={false}
            onPress={search.closeSearch}
            className="absolute inset-0 bg-scrim"
          />
          <SpeciesSearchBar
            maxLength={OBSERVATION_LIMITS.freeTextName.maxLength}
            onSelect={search.selectSpecies}
            onFreeText={search.selectFreeText}
            onClose={search.closeSearch}
          />
        </>
      ) : (
        <SaveBar
          sharing={sharing}
          isObscured={blurLocation || reason !== null}
          isBusy={isSubmitting || photoPicking.pendingCount > 0}
          onSave={onSave}
        />
      )}
    </>
  );
}
