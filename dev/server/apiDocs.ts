import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import fastifyPlugin from "fastify-plugin";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export const API_DOCS_PATH = "/docs";

export const apiDocsPlugin = fastifyPlugin(async app => {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Trailmuster API", version: "1.0.0" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
      security: [{ bearer: [] }],
    },
  });
  await app.register(swaggerUi, { routePrefix: API_DOCS_PATH });
});
