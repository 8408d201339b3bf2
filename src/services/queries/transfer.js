import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { exportDailyClicks, exportLinks, importLinks } from '../api/transfer';
import { useApiClient } from '../providers/ApiProvider';
import { useServices } from '../providers/ServicesProvider';
import { invalidateLinkLists } from './links';

const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

/** `mutate` takes a picked file. A dry run reports the rows and creates nothing. */
export function useImportLinks({ isDryRun }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (file) => {
      if (file.size > MAX_IMPORT_BYTES) {
        const message = `The file has ${file.size} bytes; the limit is ${MAX_IMPORT_BYTES}.`;
        throw new ApiError({ code: 'import_too_large', message });
      }
      return importLinks(apiClient, file.formDataPart, { isDryRun });
    },
    // Also after a failure, since an import that timed out may have succeeded.
    onSettled: () => {
      if (!isDryRun) {
        invalidateLinkLists(queryClient);
      }
    },
  });
}

function useShareCsv(name, fetchText) {
  const apiClient = useApiClient();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      // Excel reads UTF-8 only after exactly one byte order mark.
      const text = (await fetchText(apiClient)).replace(/^\uFEFF?/, '\uFEFF');
      await sharing.shareFile({ name, mimeType: 'text/csv', text });
    },
  });
}

/** `mutate` downloads all links and opens the share sheet. */
export function useExportLinks() {
  return useShareCsv('atajo-links.csv', exportLinks);
}

/** `mutate` downloads the daily clicks of `link` and opens the share sheet. */
export function useExportDailyClicks(link) {
  return useShareCsv(`atajo-${link.slug}-clicks.csv`, (apiClient) =>
    exportDailyClicks(apiClient, link.id),
  );
}
