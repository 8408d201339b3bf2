import { useEffect, useState } from 'react';

import { useVerifiedDomains } from '../../services/queries/domains';
import { useImportLinks } from '../../services/queries/transfer';

/** The latest report on `file`: a preview, or the result once `importFile` has succeeded. */
export function useImportReport(file, initialReport) {
  const [report, setReport] = useState(initialReport);
  const preview = useImportLinks({ isDryRun: true });
  const linkImport = useImportLinks({ isDryRun: false });
  const { data: verifiedDomains } = useVerifiedDomains();

  // The links of a domain that was verified since the report can now keep their address.
  const newlyVerifiedHost = report.unverifiedHosts.find((host) =>
    verifiedDomains?.some(({ hostname }) => hostname === host),
  );
  const { mutate: requestPreview } = preview;
  useEffect(() => {
    if (newlyVerifiedHost) {
      requestPreview(file, { onSuccess: setReport });
    }
  }, [newlyVerifiedHost, file, requestPreview]);

  function importFile() {
    preview.reset();
    linkImport.mutate(file, { onSuccess: setReport });
  }

  return {
    report,
    importFile,
    isPending: preview.isPending || linkImport.isPending,
    error: linkImport.error ?? preview.error,
  };
}
