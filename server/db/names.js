// Names are camelCase in the code and snake_case in the database. Kysely's own plugin copies each
// query's whole tree to rename them; here they are renamed as the text is written.
import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler } from 'kysely';

class CamelCaseRows extends CamelCasePlugin {
  transformQuery({ node }) {
    return node;
  }

  mapRow(row) {
    const renamed = {};
    for (const column in row) renamed[this.camelCase(column)] = row[column];
    return renamed;
  }
}

export const camelCaseRows = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(camelCaseRows.snakeCase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
