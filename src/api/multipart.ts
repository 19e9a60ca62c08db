const BOUNDARY = 'homereel-file-boundary';

/**
 * Request options that upload the body's `file`, a JSON text, as multipart form data. React
 * Native's `FormData` makes a file part only from a file on disk. A delimiter begins with a line
 * break, which `JSON.stringify` never writes, so the content cannot contain one.
 */
export const jsonFileUploadOptions = {
  headers: { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
  bodySerializer: ({ file }: { file: string }): string =>
    [
      `--${BOUNDARY}`,
      'Content-Disposition: form-data; name="file"; filename="backup.json"',
      'Content-Type: application/json',
      '',
      file,
      `--${BOUNDARY}--`,
      '',
    ].join('\r\n'),
};
