/** Loads a part of the app that is left out of its start. */
export async function loadPart<Part>(load: () => Promise<Part>): Promise<Part> {
  try {
    return await load();
  } catch (cause) {
    throw new Error('A part of the app did not load. Check the connection, and reload the page.', { cause });
  }
}
