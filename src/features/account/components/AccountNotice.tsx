export function AccountNotice() {
  return null;
} // PLACEHOLDER
