/**
 * @param {import('./schema').components['schemas']['PurchaseVerification']} purchase
 * @returns {Promise<import('./me').User>}
 */
export async function verifyPurchase(apiClient, { platform, productId, purchaseToken }) {
  return (await apiClient.post('/purchases/verify', { platform, productId, purchaseToken })).data;
}
