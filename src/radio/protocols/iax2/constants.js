// Values from RFC 5456, section 8, and from Asterisk's extensions to it.

export const FrameType = {
  DTMF_END: 1,
  VOICE: 2,
  CONTROL: 4,
  IAX: 6,
  TEXT: 7,
};

export const IaxSubclass = {
  NEW: 1,
  PING: 2,
  PONG: 3,
  ACK: 4,
  HANGUP: 5,
  REJECT: 6,
  ACCEPT: 7,
  AUTHREQ: 8,
  AUTHREP: 9,
  INVAL: 10,
  LAGRQ: 11,
  LAGRP: 12,
  VNAK: 18,
  CALLTOKEN: 40,
};

export const ControlSubclass = {
  RINGING: 3,
  ANSWER: 4,
  RADIO_KEY: 12,
  RADIO_UNKEY: 13,
};

/** ITU-T Q.850 cause values. */
export const CauseCode = {
  UNALLOCATED_NUMBER: 1,
  NO_ROUTE: 3,
  NORMAL_CLEARING: 16,
  NOT_SUBSCRIBED: 50,
  BEARER_UNAVAILABLE: 58,
};

export const PROTOCOL_VERSION = 2;
export const MAX_CALL_NUMBER = 0x7fff;
export const MINI_TIMESTAMP_MODULUS = 0x10000;
export const MD5_AUTH_METHOD = 0x0002;
export const ULAW_FORMAT = 4;
export const VOICE_FRAME_MS = 20;
export const VOICE_FRAME_LENGTH = 160;

/** The login that every AllStarLink node offers to AppAuth clients. */
export const APP_AUTH_USER = {username: 'allstar-public', secret: 'allstar'};

// Text messages of app_rpt, the node software.
export const KEYING_HANDSHAKE_TEXT = '!NEWKEY1!';
export const LINK_LIST_PREFIX = 'L ';
