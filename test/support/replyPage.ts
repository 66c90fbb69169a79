import type { ServerApp } from '../../server/app';

/** The paths of the notice links in an e-mail's text or a sheet of cards. */
export function listLinkPaths(text: string | undefined): string[] {
  return text?.match(/\/termin\/[0-9a-f]{32}/g) ?? [];
}

export type ReplyPage = Awaited<ReturnType<typeof openReplyPage>>;

/** Opens a notice's link as a customer at `remoteAddress`. Its forms keep the values that it showed. */
export async function openReplyPage(server: ServerApp, url: string, remoteAddress: string) {
  const { statusCode, headers, body } = await server.app.inject({ url, remoteAddress });
  const listValues = (name: string) =>
    [...body.matchAll(new RegExp(`name="${name}"\\s+value="(.*?)"`, 'g'))].map((match) => match[1]);
  const [shownSpan = ''] = listValues('shownSpan');

  function submitForm(fields: Record<string, string>) {
    return server.app.inject({
      method: 'POST',
      url,
      remoteAddress,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ shownSpan, ...fields }).toString(),
    });
  }

  return {
    statusCode,
    headers,
    body,
    /** Each is `<start>/<end>`. */
    slots: listValues('slot'),
    confirmTime: () => submitForm({ kind: 'confirmation' }),
    moveToSlot: (slot: string) => submitForm({ kind: 'move', slot }),
    sendNote: (note: string) => submitForm({ kind: 'note', note }),
  };
}
