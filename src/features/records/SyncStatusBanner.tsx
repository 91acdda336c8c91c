import { clsx } from 'clsx';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { STATUS_TONES } from '~/components/tones';
import type { SyncSummary } from '~/sync/getSyncSummary';

import { describeSyncSummary } from './describeSyncSummary';
import { useSyncSummary } from './useSyncSummary';

/** Extends the slim banner to a 44 px target. */
const HIT_SLOP = { top: 6, bottom: 6 };

/** Announces each change of state, but not the count while it falls during sending. */
function useSyncAnnouncement(summary: SyncSummary | null) {
  const { t } = useTranslation();
  const previousKind = useRef(summary?.kind);

  useEffect(() => {
    const hasSent = previousKind.current === 'sending';
    if (summary?.kind === previousKind.current) return;
    previousKind.current = summary?.kind;
    if (summary) AccessibilityInfo.announceForAccessibility(describeSyncSummary(summary, t).text);
    else if (hasSent) AccessibilityInfo.announceForAccessibility(t('sync.allSent'));
  }, [summary, t]);
}

/** The banner under the status bar. It renders nothing while there is nothing to report. */
export function SyncStatusBanner({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  useSyncAnnouncement(summary);
  if (!summary) return null;

  const { icon, tone, text } = describeSyncSummary(summary, t);
  const { fillClassName, textTone } = STATUS_TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={text}
      accessibilityHint={t('sync.openQueue')}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      className={clsx(
        'z-10 min-h-8 flex-row items-center gap-2 px-4 py-1 active:opacity-70',
        fillClassName,
      )}
    >
      <Icon name={icon} size={16} tone={textTone} />
      <Text
        variant="caption"
        weight="semibold"
        tone={textTone}
        numberOfLines={2}
        className="flex-1"
      >
        {text}
      </Text>
      <Icon name="chevron-forward" size={14} tone={textTone} />
    </Pressable>
  );
}
