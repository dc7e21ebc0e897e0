export { askToChoose, askToConfirm } from './questions.js';
export { copyText, showError, showToast } from './toasts.js';
