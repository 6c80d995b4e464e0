const CHARSET_DECLARATION = /(?:charset|encoding)\s*=\s*["']?([\w-]+)/i;
const DECLARATION_BYTE_COUNT = 1024;

function createDecoder(charset) {
  try {
    return new TextDecoder(charset);
  } catch (error) {
    if (error.code !== 'ERR_ENCODING_NOT_SUPPORTED') throw error;
    return new TextDecoder();
  }
}

/** Decodes `body` with the charset of `contentType`, else the document's own, else UTF-8. */
export function decodeBody({ body, contentType }) {
  const documentStart = body.toString('latin1', 0, DECLARATION_BYTE_COUNT);
  const match = CHARSET_DECLARATION.exec(contentType) ?? CHARSET_DECLARATION.exec(documentStart);
  return createDecoder(match?.[1]).decode(body);
}
