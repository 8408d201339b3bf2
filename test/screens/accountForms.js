import { fireEvent, screen } from '@testing-library/react-native';

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function submitForm(user, textsByLabel, buttonName) {
  await fillFields(textsByLabel);
  await user.press(screen.getByRole('button', { name: buttonName }));
}

export function getRequestBodies(api, route) {
  return api.getRequests(route).map((request) => request.body);
}
