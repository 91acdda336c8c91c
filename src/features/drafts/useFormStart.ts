import { useId, useState } from 'react';
import type { z } from 'zod';

import type { SqlExecutor } from '~/db/connection';
import { getDraft } from '~/db/drafts';
import { useDatabaseQuery } from '~/services/useDatabaseQuery';

export interface FormStart<Values> {
  draftKey: string;
  /** The saved record's values, or those of a blank form. */
  initialValues: Values;
  draftValues: Values | null;
}

interface FormStartOptions<Values> {
  draftKey: string;
  valuesSchema: z.ZodType<Values>;
  /** Resolves to null when the record to edit does not exist. */
  loadInitialValues(db: SqlExecutor, accountId: string): Promise<Values | null>;
}

/** Reads a form's values once, so that a sync never replaces them while the user types. */
export function useFormStart<Values>({
  draftKey,
  valuesSchema,
  loadInitialValues,
}: FormStartOptions<Values>) {
  const instanceId = useId();
  const [restartCount, setRestartCount] = useState(0);

  const query = useDatabaseQuery({
    queryKey: ['formStart', instanceId, restartCount, draftKey],
    tables: [],
    async queryFn(db, accountId): Promise<FormStart<Values> | null> {
      const initialValues = await loadInitialValues(db, accountId);
      if (!initialValues) return null;
      const draft = await getDraft(db, accountId, draftKey);
      const draftValues = valuesSchema.safeParse(draft?.value).data ?? null;
      return { draftKey, initialValues, draftValues };
    },
  });

  return { query, restartForm: () => setRestartCount(restartCount + 1) };
}
