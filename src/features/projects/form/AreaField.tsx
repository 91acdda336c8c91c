import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Field } from '~/components/forms/Field';
import { Card } from '~/components/layout/Card';
import { useAreaDrawing } from '~/features/annotations/useAreaDrawing';
import { EmbeddedMap } from '~/features/map/EmbeddedMap';

import type { ProjectValues } from './projectValues';

export function AreaField({ control }: { control: Control<ProjectValues> }) {
  const { t } = useTranslation();
  const { value: area, onChange } = useController({ control, name: 'areaGeo' }).field;
  const drawArea = useAreaDrawing(onChange);
  const editArea = () => drawArea(area?.type === 'Polygon' ? area : undefined);

  return (
    <Field label={t('projects.form.area')}>
      {area && (
        <Card>
          <EmbeddedMap
            accessibilityLabel={t('projects.form.area')}
            height={150}
            geometry={area}
            geometryKind="zone"
            onPress={editArea}
          />
        </Card>
      )}
      <View className="flex-row gap-2">
        <Button
          variant={area ? 'outline' : 'tonal'}
          icon="shapes-outline"
          label={t(area ? 'annotations.editShape' : 'projects.form.drawArea')}
          onPress={editArea}
          className="flex-1"
        />
        {area && (
          <Button variant="danger" label={t('common.remove')} onPress={() => onChange(null)} />
        )}
      </View>
    </Field>
  );
}
