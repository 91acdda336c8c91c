import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '~/api/schemas';
import { useLanguage } from '~/hooks/useLanguage';
import { getStateName } from '~/lib/stateNames';

type AreaSummary = Schemas['AreaSummary'];

/** Names an area, and says what and where it is, in the user's language where the data has it. */
export function useAreaText() {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => ({
      getAreaName: (area: AreaSummary) => area.localNames[language] ?? area.name,
      describeArea({ kind, zoneType, designation, stateName }: AreaSummary): string {
        const kindName = t(`map.kinds.${zoneType && zoneType !== 'other' ? zoneType : kind}`);
        // Designations exist in English only.
        const typeName = language === 'en' ? (designation ?? kindName) : kindName;
        return stateName ? `${typeName} · ${getStateName(stateName, language)}` : typeName;
      },
    }),
    [t, language],
  );
}
