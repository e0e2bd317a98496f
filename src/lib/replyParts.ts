/** The server sends null for a part that failed. This keeps the part from `previousReply`. */
export function fillFailedParts<Reply extends object>(
  reply: Reply,
  previousReply: Reply | undefined,
): Reply {
  const loadedParts = Object.entries(reply).filter(([, part]) => part !== null)
  return { ...reply, ...previousReply, ...Object.fromEntries(loadedParts) }
}
