export const AUDIO_PORT = 5198;
export const CONTROL_PORT = 5199;
export const DIRECTORY_PORT = 5200;
export const PROXY_PORT = 8100;
export const PUBLIC_PROXY_PASSWORD = 'PUBLIC';
/** The first byte of RTP and RTCP headers: version 3, where RFC 3550 has 2. */
export const RTP_VERSION_BITS = 0xc0;
