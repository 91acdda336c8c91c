import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RedListBadge } from '~/components/RedListBadge';
import { TaxonThumbnail } from '~/components/TaxonThumbnail';
import { Text } from '~/components/Text';
import type { NamedSpecies, Species } from '~/lib/species';

import { useSpeciesName } from './useSpeciesName';

type Props = {
  species: NamedSpecies & Pick<Species, 'group' | 'status'>;
  onPress?: () => void;
  /** The name that a search matched. It is shown when the row does not show it anyway. */
  matchedName?: string;
  isApproximate?: boolean;
  isCompact?: boolean;
  hidesThumbnail?: boolean;
  /** Follows the Red List badge. */
  trailing?: ReactNode;
};

export function SpeciesRow(props: Props) {
  const { species, onPress, matchedName, isApproximate = false, isCompact = false } = props;
  const { t } = useTranslation();
  const name = useSpeciesName(species);
  const hasLocalName = name !== species.scientificName;

  function getMatchNote(): string | undefined {
    const isMatchShown = [undefined, name, species.scientificName].includes(matchedName);
    if (isMatchShown) return isApproximate ? t('species.similarSpelling') : undefined;
    return t(isApproximate ? 'species.didYouMean' : 'species.alsoCalled', { name: matchedName });
  }
  const matchNote = getMatchNote();

  const content = (
    <View
      className={clsx(
        'flex-row items-center gap-3 border-b border-divider px-4',
        isCompact ? 'py-1.5' : 'py-2.5',
      )}
    >
      {!props.hidesThumbnail && <TaxonThumbnail group={species.group} size={isCompact ? 40 : 48} />}
      <View className="flex-1">
        <Text weight="semibold" isItalic={!hasLocalName} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone="muted" isItalic={hasLocalName} numberOfLines={1}>
          {hasLocalName ? species.scientificName : t(`common.groups.${species.group}`)}
        </Text>
        {matchNote !== undefined && (
          <Text variant="caption" tone={isApproximate ? 'warning' : 'link'} numberOfLines={2}>
            {matchNote}
          </Text>
        )}
      </View>
      {species.status !== 'NE' && <RedListBadge status={species.status} />}
      {props.trailing}
    </View>
  );

  if (!onPress) return <View className="bg-surface">{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className="bg-surface active:bg-inset">
      {content}
    </Pressable>
  );
}
