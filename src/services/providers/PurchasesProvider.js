export function PurchasesProvider({ children }) {
  return children;
}
