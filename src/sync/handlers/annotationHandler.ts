import omit from 'lodash/omit';

import { RECORD_STATE_MEMBERS } from '~/db/recordTypes';

import type { OutboxHandler } from '../types';
import { discardEdit, getEditedRecord, sendEdit } from './sendEdit';

export const annotationHandler: OutboxHandler = {
  isAllowedForVisitors: false,
  discard: discardEdit,

  async send(context, item) {
    const record = await getEditedRecord(context, item);
    if (record?.kind !== 'annotation') return { isComplete: true };
    const body = {
      ...omit(record, RECORD_STATE_MEMBERS),
      updatedAt: record.updatedAt,
      editId: item.id,
    };
    return sendEdit(item, async () => ({
      kind: record.kind,
      fields: await context.api.request((client) =>
        client.PUT('/annotations/{id}', { params: { path: { id: record.id } }, body }),
      ),
    }));
  },
};
