import { useMutation, useQuery } from '@tanstack/react-query';
import { createQuerySerializer } from 'openapi-fetch';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '~/hooks/useAdapters';
import { useServices } from '~/services/useServices';

import { EXPORT_FORMATS, type ExportFormat, type ExportSelection } from './exportFormats';

const serializeQuery = createQuerySerializer();

/** The record counts of `query`, and its download, which ends in the share sheet. */
export function useExport(query: ExportSelection) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { sharing } = useAdapters();
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const summary = useQuery({
    queryKey: ['export-summary', query],
    queryFn: ({ signal }) =>
      api.request((client) => client.GET('/exports/summary', { params: { query } }), { signal }),
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const download = useMutation({
    async mutationFn(format: ExportFormat) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setDownloadedBytes(0);
      const { extension, mimeType } = EXPORT_FORMATS[format];
      const uri = await api.downloadFile(
        `/exports/observations?${serializeQuery({ ...query, format })}`,
        {
          // A fixed name replaces the previous export, so they do not accumulate on the phone.
          fileName: `vanika-${query.scope}-records.${extension}`,
          signal: controller.signal,
          onProgress: setDownloadedBytes,
        },
      );
      await sharing.shareFile({ uri, mimeType, dialogTitle: t('exports.title') });
    },
  });

  function cancelDownload() {
    download.reset();
    controllerRef.current?.abort();
  }

  return { summary, download, downloadedBytes, cancelDownload };
}
