export async function getHealth({ app }, response) {
  await app.locals.database.raw("SELECT 1");
  response.json({ status: "ok" });
}
