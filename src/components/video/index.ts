export * from './EchoRows';
export * from './UploadedVideoPlayer';
export * from './VideoLibrary';
export * from './VideoPlayer';
