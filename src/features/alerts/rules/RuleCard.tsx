import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '~/api/schemas';
import { Badge } from '~/components/Badge';
import { IconButton } from '~/components/IconButton';
import { IconTile } from '~/components/IconTile';
import { Card } from '~/components/layout/Card';
import { SwipeRow } from '~/components/lists/SwipeRow';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import { TOPIC_ICONS } from '~/features/library/topics';
import { AreaIcon } from '~/features/map/areas/AreaIcon';
import { useAreaText } from '~/features/map/areas/useAreaText';
import { useSpeciesName } from '~/features/species/useSpeciesName';
import { useReportedAction } from '~/hooks/useReportedAction';

import { toRuleValues } from './ruleValues';
import { useRuleActions } from './useRuleActions';

const PICTURE_SIZE = 48;
const CARD_RADIUS = 16;

type Rule = Schemas['AlertRule'];

export function RuleCard({ rule }: { rule: Rule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveRule, deleteRule } = useRuleActions();
  const runAction = useReportedAction();
  const { title, description } = useRuleText(rule);
  const values = toRuleValues(rule);
  const toggle = useMutation({
    mutationFn: () => runAction(() => saveRule(rule.id, { ...values, active: !rule.active })),
  });
  const editRule = () => navigation.navigate('AlertRuleForm', { ruleId: rule.id });

  return (
    <SwipeRow
      borderRadius={CARD_RADIUS}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: editRule },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => runAction(() => deleteRule(rule.id, values)),
        },
      ]}
    >
      <Card className="flex-row items-center pr-3">
        <Pressable
          role="button"
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
          onPress={editRule}
        >
          <RulePicture rule={rule} />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold" tone={rule.active ? 'primary' : 'muted'}>
              {title}
            </Text>
            <Text variant="small" tone={rule.isAreaRemoved ? 'warning' : 'muted'}>
              {rule.isAreaRemoved ? t('alerts.areaRemoved') : description}
            </Text>
            {!rule.active && <Badge tone="warning" label={t('alerts.paused')} />}
          </View>
        </Pressable>
        <IconButton
          variant="filled"
          icon={rule.active ? 'pause' : 'play'}
          tone={rule.active ? 'secondary' : 'brand'}
          label={`${t(rule.active ? 'alerts.pause' : 'alerts.resume')}, ${title}`}
          isDisabled={toggle.isPending}
          onPress={toggle.mutate}
        />
      </Card>
    </SwipeRow>
  );
}

function useRuleText({ species, area, areaGeo, topic }: Rule) {
  const { t } = useTranslation();
  const { getAreaName } = useAreaText();
  const speciesName = useSpeciesName(species);
  if (topic) return { title: t(`library.topics.${topic}`), description: t('alerts.kinds.news') };

  const unnamedPlace = t(areaGeo ? 'alerts.drawnPlace' : 'alerts.anywhere');
  const placeName = area ? getAreaName(area) : unnamedPlace;
  return speciesName
    ? { title: speciesName, description: placeName }
    : { title: placeName, description: t('alerts.allSpecies') };
}

function RulePicture({ rule: { species, area, topic } }: { rule: Rule }) {
  if (species) return <TaxonThumbnail group={species.group} size={PICTURE_SIZE} />;
  if (area) return <AreaIcon area={area} size={PICTURE_SIZE} />;
  if (topic) return <IconTile icon={TOPIC_ICONS[topic]} tone="info" size={PICTURE_SIZE} />;
  return <IconTile icon="shapes-outline" size={PICTURE_SIZE} />;
}
