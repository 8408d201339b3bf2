import { fireEvent, screen } from '@testing-library/react-native';

/** Enters each text in the field with its label, then presses the button named `buttonName`. */
export async function submitForm(user, textsByLabel, buttonName) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await user.press(screen.getByRole('button', { name: buttonName }));
}

export function getRequestBodies(api, route) {
  return api.getRequests(route).map((request) => request.body);
}
