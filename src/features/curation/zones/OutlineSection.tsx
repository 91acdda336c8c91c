import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasStatus } from '~/api/errors';
import { getErrorMessage } from '~/api/getErrorMessage';
import type { Schemas } from '~/api/schemas';
import { Button } from '~/components/Button';
import { ChoiceField } from '~/components/forms/ChoiceField';
import { Field } from '~/components/forms/Field';
import { IconTile } from '~/components/IconTile';
import { Section } from '~/components/layout/Section';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';
import { roundMeasure } from '~/lib/numbers';

import type { ZoneFile } from './useZoneFile';

type Props = { file: ZoneFile; zone: Schemas['Area'] | undefined; error: string | undefined };

export function OutlineSection({ file, zone, error }: Props) {
  const { t } = useTranslation();
  const shownOutline = file.outline ?? zone;
  const formatArea = (areaKm2: number) =>
    t('map.squareKilometres', { value: roundMeasure(areaKm2) });

  const listChoices = ({ whole, parts }: Schemas['ZonePreview']) =>
    [whole, ...parts].map((outline, index) => ({
      value: outline,
      label:
        index === 0
          ? t('curation.zones.allOutlines')
          : (outline.name ?? t('curation.zones.unnamedOutline', { number: index })),
      description: formatArea(outline.areaKm2),
    }));

  return (
    <Section title={t('curation.zones.outline')}>
      {shownOutline ? (
        <Field hint={shownOutline.areaKm2 === null ? undefined : formatArea(shownOutline.areaKm2)}>
          <View className="overflow-hidden rounded-2xl border border-outline">
            <EmbeddedMap
              accessibilityLabel={t('curation.zones.outline')}
              geometry={shownOutline.geometry}
              geometryKind="zone"
            />
          </View>
        </Field>
      ) : (
        <View className="items-center gap-3 rounded-2xl border border-dashed border-control p-5">
          <IconTile icon="map-outline" size={56} />
          <Text variant="small" tone="muted" className="text-center">
            {t('curation.zones.fileHint')}
          </Text>
        </View>
      )}
      {file.preview && file.preview.parts.length > 0 && (
        <ChoiceField
          label={t('curation.zones.whichOutline')}
          choices={listChoices(file.preview)}
          value={file.outline}
          onChange={file.selectOutline}
        />
      )}
      {file.error && <FileError error={file.error} />}
      <Field error={error}>
        <Button
          variant="tonal"
          icon="document-attach-outline"
          label={t(shownOutline ? 'curation.zones.replaceFile' : 'curation.zones.chooseFile')}
          isLoading={file.isReading}
          onPress={file.pickFile}
        />
      </Field>
      {file.isReading && (
        <Button variant="link" label={t('common.cancel')} onPress={file.cancelReading} />
      )}
    </Section>
  );
}

/** The server's detail names the coordinate system or the position that has to be corrected. */
function FileError({ error }: { error: Error }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" message={getErrorMessage(error, t)}>
      {hasStatus(error, 413, 422) && (
        <Text selectable variant="caption" tone="muted" className="shrink">
          {error.detail}
        </Text>
      )}
    </Notice>
  );
}
