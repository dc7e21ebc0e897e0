/* A phone keeps the layout of a screen that another one covers. React Navigation's web stack discards it. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
