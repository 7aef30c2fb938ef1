export const input = (page) => page.getByRole('textbox', { name: 'Message' });

export const thread = (page) => page.getByRole('region', { name: 'Conversation' });

export const message = (page, text) => thread(page).getByRole('group').filter({ hasText: text });

export const tick = (page, text, name) => message(page, text).getByRole('img', { name, exact: true });

/** The texts that match, in the order in which Chromium hands them to a screen reader. */
export async function readOut(page, pattern) {
  const { nodes } = await (await page.context().newCDPSession(page)).send('Accessibility.getFullAXTree');
  const byId = new Map(nodes.map((node) => [node.nodeId, node]));
  const texts = ({ role, name, childIds = [] }) =>
    role?.value === 'StaticText' ? [name.value] : childIds.flatMap((id) => texts(byId.get(id)));
  return texts(nodes[0]).filter((text) => pattern.test(text));
}

export async function write(page, text) {
  await input(page).fill(text);
  await input(page).press('Enter');
}

export async function chooseFromMenu(page, name) {
  await page.getByRole('button', { name: 'Chat options' }).click();
  await page.getByRole('button', { name }).click();
}
