import {Buffer} from 'buffer';

const FTDI_VENDOR_ID = 0x0403;

/** The AMBE stick through Web Serial. The first `open` must follow a user action. */
export function createSerialPort(serial) {
  async function choosePort() {
    const [permittedPort] = await serial.getPorts();
    return (
      permittedPort ??
      serial.requestPort({filters: [{usbVendorId: FTDI_VENDOR_ID}]})
    );
  }

  async function readUntilClosed(reader, onData) {
    for (
      let chunk = await reader.read();
      !chunk.done;
      chunk = await reader.read()
    ) {
      onData(Buffer.from(chunk.value));
    }
  }

  return {
    async open({baudRate, onData, onError}) {
      const port = await choosePort();
      await port.open({baudRate});
      const reader = port.readable.getReader();
      const writer = port.writable.getWriter();
      readUntilClosed(reader, onData).catch(onError);

      return {
        write(bytes) {
          writer.write(Uint8Array.from(bytes)).catch(onError);
        },
        async close() {
          // Each step rejects if the stick is already unplugged.
          await Promise.allSettled([reader.cancel(), writer.abort()]);
          reader.releaseLock();
          writer.releaseLock();
          await Promise.allSettled([port.close()]);
        },
      };
    },
  };
}
