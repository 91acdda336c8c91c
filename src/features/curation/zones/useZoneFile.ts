import { toBase64 } from '@exodus/bytes/base64.js';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { PickedDocument } from '~/adapters/document-picker/types';
import { getUploadTimeoutMs } from '~/api/createApi';
import { apiLimits } from '~/api/generated/limits';
import type { Schemas } from '~/api/schemas';
import { useAdapters } from '~/hooks/useAdapters';
import { useReportedAction } from '~/hooks/useReportedAction';
import { useServices } from '~/services/useServices';

type Outline = Schemas['ZoneOutline'];

class ZoneFileTooLargeError extends Error {
  readonly code = 'zone_file_too_large';
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > apiLimits.zoneFileBytes) {
    throw new ZoneFileTooLargeError(
      `file must be at most ${apiLimits.zoneFileBytes} bytes, received ${sizeBytes}`,
    );
  }
}

export type ZoneFile = ReturnType<typeof useZoneFile>;

/** Picks a file and has the server read its outlines. A refused file leaves the last outline. */
export function useZoneFile(onOutlineChange: (outline: Outline, previous?: Outline) => void) {
  const { documentPicker, files } = useAdapters();
  const { api } = useServices();
  const runAction = useReportedAction();
  const [preview, setPreview] = useState<Schemas['ZonePreview']>();
  const [outline, setOutline] = useState<Outline>();
  const controllerRef = useRef<AbortController>(null);

  function selectOutline(nextOutline: Outline) {
    onOutlineChange(nextOutline, outline);
    setOutline(nextOutline);
  }

  const upload = useMutation({
    async mutationFn({ uri, sizeBytes }: PickedDocument) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      assertFileSize(sizeBytes ?? 0);
      const bytes = await files.readBytes(uri);
      assertFileSize(bytes.length);
      const body = { contentBase64: toBase64(bytes) };
      // The outlines come back at about the size of the upload.
      const timeoutMs = getUploadTimeoutMs(2 * body.contentBase64.length);
      return api.request((client) => client.POST('/zone-previews', { body }), {
        signal,
        timeoutMs,
      });
    },
    onSuccess(nextPreview) {
      setPreview(nextPreview);
      selectOutline(nextPreview.whole);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    preview,
    outline,
    selectOutline,
    isReading: upload.isPending,
    error: upload.error,
    pickFile: () =>
      runAction(async () => {
        const document = await documentPicker.pickDocument();
        if (document) upload.mutate(document);
      }),
    cancelReading() {
      controllerRef.current?.abort();
      upload.reset();
    },
  };
}
