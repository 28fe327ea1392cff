import { prepareZXingModule } from "barcode-detector";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

// expo-camera decodes with ZXing in a browser, which would otherwise be fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
