// Screens below the top one stay in the DOM, so text and label locators keep only visible matches.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });
export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const getChoice = (scope, name) => scope.getByRole('radio', { name });
export const getGroup = (scope, name) => scope.getByRole('group', { name, exact: true });
export const getSheet = (page) => page.getByRole('dialog');
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
