import workerpool from "workerpool";
import { previewFile } from "./service";

workerpool.worker({ previewFile });
