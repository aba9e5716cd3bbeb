import { File } from 'expo-file-system';

const likeOurServer = (url: string) => (url.endsWith('.pdf') ? '%PDF-1.7' : 'RIFF....WEBP');

/** Decides what the phone's downloads receive. */
export function serveFiles(contentOf = likeOurServer) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, to) => {
    await (to as File).write(contentOf(url));
    return to as File;
  });
}
