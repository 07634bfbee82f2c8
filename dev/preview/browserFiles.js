/** File stand-ins for the browser. A file's `uri` is an object URL. */
const blobsByUri = new Map();

function registerBlob(blob, name) {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType: blob.type, sizeBytes: blob.size };
}

function pickFile(mimeTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const [file] = input.files;
      resolve({ status: 'picked', file: registerBlob(file, file.name) });
    };
    input.click();
  });
}

export const pickers = {
  pickFromCamera: () => pickFile(['image/*']),
  pickFromGallery: () => pickFile(['image/*']),
  recoverPhoto: async () => ({ status: 'cancelled' }),
  pickFile,
};

export const images = {
  async convertToJpeg(photo, name) {
    const bitmap = await createImageBitmap(blobsByUri.get(photo.uri));
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0);
    return registerBlob(await canvas.convertToBlob({ type: 'image/jpeg' }), name);
  },
};

export const files = {
  appendUploadPart: (formData, file) =>
    formData.append('file', blobsByUri.get(file.uri), file.name),
  saveToCache: async ({ name, mimeType, bytes }) =>
    registerBlob(new Blob([bytes], { type: mimeType }), name),
  printToFile: async (html, name) =>
    registerBlob(new Blob([html], { type: 'text/html' }), `${name}.html`),
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  async clearFileCache() {
    blobsByUri.forEach((_blob, uri) => URL.revokeObjectURL(uri));
    blobsByUri.clear();
  },
};
