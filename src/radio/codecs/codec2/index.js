import {createCodec2Decoder} from './decoder';
import {createCodec2Encoder} from './encoder';
import {absoluteLspQuantizer, differentialLspQuantizer} from './lspQuantizers';

/** A frame has `segmentCount` segments of 20 ms and one set of LSPs. */
const createCodec = mode => ({
  createEncoder: () => createCodec2Encoder(mode),
  createDecoder: () => createCodec2Decoder(mode),
});

export const codec2Mode3200 = createCodec({
  segmentCount: 1,
  lspQuantizer: differentialLspQuantizer,
});

export const codec2Mode1600 = createCodec({
  segmentCount: 2,
  lspQuantizer: absoluteLspQuantizer,
});
