import { useAction } from '@shared/data';
import { useServices } from '@shared/libs/services.js';

export const useSavePriceItem = () => useAction('finances.savePriceItem');
export const useRemovePriceItem = () => useAction('finances.removePriceItem');
export const useSetSystemPrice = () => useAction('finances.setSystemPrice');
export const useClearSystemPrice = () => useAction('finances.clearSystemPrice');

export const useChargeMembers = () => useAction('finances.charge');
export const useAnswerSuggestion = () => useAction('finances.answerSuggestion');
export const useRestoreSuggestion = () => useAction('finances.restoreSuggestion');
export const useVoidCharge = () => useAction('finances.voidCharge');
export const useRemindDebtors = () => useAction('finances.remind');

export const useSavePaymentDetails = () => useAction('finances.savePaymentDetails');
export const useReportPayment = () => useAction('finances.reportPayment');
export const useWithdrawReport = () => useAction('finances.withdrawReport');
export const useDeclineReport = () => useAction('finances.declineReport');
export const useRecordPartPayment = () => useAction('finances.recordPartPayment');

export function useRecordPayment() {
  const { newId } = useServices();
  const action = useAction('finances.recordPayment');
  return { ...action, attempt: (input, onDone) => action.attempt({ ...input, paymentId: newId() }, onDone) };
}

export const useAddEntry = () => useAction('finances.addEntry');
export const useReverseEntry = () => useAction('finances.reverseEntry');
