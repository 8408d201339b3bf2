/** `scope` is the app driver or a page. */
export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(text);
  }
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function submitForm(scope, textsByLabel, buttonName) {
  await fillFields(scope, textsByLabel);
  await pressButton(scope, buttonName);
}
