import axios from "axios";

import { createFakeDevice } from "@/test/support/device/createFakeDevice";
import type { FetchHandler } from "@/test/support/device/fakeNetwork";

const API_URL = "https://api.example.com";

const createDevice = (fetch: FetchHandler = () => Response.json({})) =>
  createFakeDevice({ apiUrl: API_URL, fetch });

describe("the fake device that other tests rely on", () => {
  it("keeps committed rows and rolls back the open transaction on restart", async () => {
    const device = createDevice();
    const connection = await device.services.sqlite.open("user.db");
    await connection.execute("CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')");
    await connection.execute("BEGIN; INSERT INTO notes VALUES ('lost')");

    const reopened = await device.restart().sqlite.open("user.db");

    const rows = await reopened.getAll("SELECT body FROM notes WHERE body <> ?1", [""]);
    expect(rows).toStrictEqual([{ body: "kept" }]);
  });

  it("ignores a write from the killed process", async () => {
    const device = createDevice();
    const killedServices = device.services;
    device.restart();

    void killedServices.secureStore.setItem("token", "value");

    expect(await device.services.secureStore.getItem("token")).toBeNull();
  });

  it("delivers the request whose response it drops", async () => {
    const device = createDevice();
    device.network.dropNextResponse("POST /batch");

    const request = axios.post(`${API_URL}/batch`, {}, { adapter: device.services.httpAdapter });

    await expect(request).rejects.toMatchObject({ code: "ERR_NETWORK" });
    expect(device.network.deliveredRoutes).toEqual(["POST /batch"]);
  });

  it("uploads a capture as the multipart field `file`", async () => {
    const device = createDevice(async (request) => {
      const file = (await request.formData()).get("file") as File;
      return new Response(`${file.type} ${file.size}`);
    });
    const { uri } = device.camera.createCapture("photo");

    const upload = { url: `${API_URL}/media`, headers: {}, uri, contentType: "image/jpeg" };
    const response = await device.services.fileTransfer.upload(upload);

    expect(response.body).toBe(`image/jpeg ${device.disk.readFile(uri).length}`);
  });
});
