/** Answers as a server that accepts every edit and has no changes. Use it as the `send` option. */
export async function acceptEdits(request: Request): Promise<Response> {
  const { pathname } = new URL(request.url);
  if (request.method === 'DELETE') return new Response(null, { status: 204 });
  if (pathname === '/changes') return Response.json({ items: [], nextVersion: 0, hasMore: false });
  if (pathname === '/health') return Response.json({});
  if (request.method !== 'PUT') throw new TypeError(`No answer for ${request.method} ${pathname}`);
  const id = pathname.split('/').at(-1);
  return Response.json({ ...(await request.json()), id, status: 'synced', changeVersion: 1 });
}
