import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fieldLimits } from '~/api/generated/limits';
import { Button } from '~/components/Button';
import { TextField } from '~/components/forms/TextField';
import { BottomBar } from '~/components/layout/BottomBar';
import { Card } from '~/components/layout/Card';
import { Screen } from '~/components/layout/Screen';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { useToast } from '~/components/overlays/ToastProvider';
import { ErrorNotice } from '~/components/states/ErrorNotice';
import { SignedOutState } from '~/components/states/SignedOutState';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { SpeciesRow } from '~/features/species/SpeciesRow';
import { SpeciesSearchBar } from '~/features/species/SpeciesSearchBar';
import { useFormExit } from '~/hooks/useFormExit';
import type { Species } from '~/lib/species';
import { usePhotoSource } from '~/services/usePhotoSource';
import { useServices } from '~/services/useServices';
import { useSession } from '~/services/useSession';

const PHOTO_STYLE = { aspectRatio: 1.8, borderRadius: 16 };

type Params = { observationId: string; photoKey?: string };

export function SuggestSpeciesScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const { status } = useSession();
  return (
    <Screen title={t('identification.suggest')}>
      {status === 'signedOut' ? (
        <SignedOutState icon="bulb-outline" message={t('identification.signIn')} />
      ) : (
        <SuggestionForm {...route.params} />
      )}
    </Screen>
  );
}

function SuggestionForm({ observationId: id, photoKey }: Params) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useToast();
  const photoSource = usePhotoSource(photoKey, 'full');
  const [species, setSpecies] = useState<Species | null>(null);
  const [note, setNote] = useState('');
  const suggestion = useMutation({
    mutationFn: (speciesId: string) =>
      api.request((client) =>
        client.POST('/observations/{id}/suggestions', {
          params: { path: { id } },
          body: { speciesId, note },
        }),
      ),
    onSuccess() {
      showToast({ message: t('identification.sent') });
      void queryClient.invalidateQueries({ queryKey: ['suggestions', id] });
      void queryClient.invalidateQueries({ queryKey: ['unidentified'] });
    },
  });
  useFormExit({ hasUnsavedChanges: note !== '', isSaved: suggestion.isSuccess });

  return (
    <>
      <ScrollContent className="gap-4 p-4">
        {photoKey && !species && (
          <TaxonThumbnail group={null} source={photoSource} style={PHOTO_STYLE} />
        )}
        <View>
          <Text role="heading" variant="title">
            {t('identification.question')}
          </Text>
          <Text tone="secondary">{t('identification.explanation')}</Text>
        </View>
        {species && (
          <>
            <Card>
              <SpeciesRow species={species} />
              <Button
                isCompact
                variant="link"
                icon="search"
                label={t('identification.change')}
                onPress={() => setSpecies(null)}
              />
            </Card>
            <TextField
              multiline
              label={t('identification.note')}
              hint={t('identification.noteHint')}
              maxLength={fieldLimits.SuggestionInput.note.maxLength}
              value={note}
              onChangeText={setNote}
            />
          </>
        )}
      </ScrollContent>
      {species ? (
        <BottomBar>
          <ErrorNotice error={suggestion.error} />
          <Button
            label={t('identification.send')}
            isLoading={suggestion.isPending}
            onPress={() => suggestion.mutate(species.id)}
          />
        </BottomBar>
      ) : (
        <SpeciesSearchBar onSelect={setSpecies} />
      )}
    </>
  );
}
