import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';
import type { NotificationTarget } from '../alerts/schemas.js';

type RecordTarget = Exclude<NotificationTarget, { kind: 'news' }>;

export function getPushText(target: NotificationTarget, language: Language) {
  const t = getTranslator(language);
  if (target.kind === 'news') return { title: t('push.news'), body: target.title };

  const speciesName = getSpeciesName(target, language);
  const areaName = target.area && (target.area.localNames[language] ?? target.area.name);
  if (target.kind === 'import') {
    return {
      title: t('push.import', { count: target.recordCount }),
      body: joinParts([speciesName, areaName]) || t('push.drawnArea'),
    };
  }

  const areaText = areaName && target.isObscured ? t('push.nearArea', { areaName }) : areaName;
  const dayFormat = new Intl.DateTimeFormat(`${language}-IN`, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return {
    title: t('push.sighting', { name: speciesName ?? target.freeTextName }),
    body: joinParts([areaText, dayFormat.format(new Date(target.observedOn))]),
  };
}

function getSpeciesName({ species }: RecordTarget, language: Language): string | null {
  return (
    species && (species.localNames[language] ?? species.localNames.en ?? species.scientificName)
  );
}

function joinParts(parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}
