export function RemoveAdsCard() {
  return null;
}
