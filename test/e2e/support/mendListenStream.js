/**
 * Runs in the page. Unlike Firestore, the emulator can send a new document after a snapshot that should have held it.
 * The SDK then takes the document for outdated, and goes on saying that it is missing. So it is given a later date.
 */
export function mendListenStream() {
  const missing = new Set();
  let lastReadAt = 0;

  function mend(kind, message) {
    if (kind === 'targetChange') {
      if (message.readTime) lastReadAt = Math.max(lastReadAt, Date.parse(message.readTime));
      globalThis.noteEmulatorAnswer();
    }
    if (kind === 'documentDelete') missing.add(message.document);
    if (kind === 'documentChange' && missing.has(message.document.name)) {
      if (Date.parse(message.document.updateTime) > lastReadAt) missing.delete(message.document.name);
      else message.document.updateTime = new Date(lastReadAt + 1).toISOString();
    }
    return message;
  }

  // A frame is its length, a line break and that much JSON.
  function mendFrames() {
    let unread = '';
    return new TransformStream({
      transform(text, stream) {
        unread += text;
        while (unread.includes('\n')) {
          const start = unread.indexOf('\n') + 1;
          const end = start + Number(unread.slice(0, start));
          if (unread.length < end) return;
          const frame = JSON.stringify(JSON.parse(unread.slice(start, end), mend));
          stream.enqueue(`${frame.length}\n${frame}`);
          unread = unread.slice(end);
        }
      },
    });
  }

  const { fetch } = globalThis;
  globalThis.fetch = async (request, ...options) => {
    const response = await fetch(request, ...options);
    if (request.method !== 'GET' || !request.url.includes('/Listen/channel') || !response.ok) return response;
    const text = response.body.pipeThrough(new TextDecoderStream()).pipeThrough(mendFrames());
    return new Response(text.pipeThrough(new TextEncoderStream()), response);
  };
}
