/** Calls `onLine` as each line arrives. A last line without its newline is truncated, and dropped. */
export async function readLines(
  body: ReadableStream<Uint8Array>,
  onLine: (line: string) => void,
): Promise<void> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let partialLine = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + decoder.decode(chunk.value, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) onLine(line);
  }
}
