import { createElement } from './createElement';

/** Opens the browser's file chooser. Resolves to no files when the user cancels. */
function chooseFiles(inputProperties) {
  const input = createElement('input', { type: 'file', hidden: true, ...inputProperties });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.click();
  });
}

async function choosePhotos({ limit, isDenied }) {
  if (isDenied) {
    return { status: 'denied', uris: [] };
  }
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  const uris = files.slice(0, limit).map((file) => URL.createObjectURL(file));
  return { status: uris.length > 0 ? 'picked' : 'canceled', uris };
}

export function createPhotoPicker({ isCameraDenied, isLibraryDenied }) {
  return {
    takePhoto: () => choosePhotos({ limit: 1, isDenied: isCameraDenied }),
    pickPhotos: ({ limit }) => choosePhotos({ limit, isDenied: isLibraryDenied }),
  };
}

export const documentPicker = {
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? { uri: URL.createObjectURL(file), name: file.name, size: file.size } : null;
  },
};
