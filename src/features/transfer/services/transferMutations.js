import { useAction } from '@shared/data';

export const usePreviewImport = () => useAction('transfer.previewImport');
export const useConfirmImport = () => useAction('transfer.confirmImport');

export const useInviteImported = () => useAction('transfer.inviteImported');
export const useEraseDetails = () => useAction('transfer.eraseDetails');

/** `action` is one of the server's exports, such as 'exportRoster'. Each answers with a file. */
export const useExport = (action) => useAction(`transfer.${action}`);
