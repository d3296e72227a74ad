// A Babel plugin that gives Jest the two things Metro adds: require.context() and import().
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(path) {
      const { callee, arguments: args } = path.node;
      if (types.isImport(callee)) {
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${args}))`);
      } else if (types.matchesPattern(callee, 'require.context')) {
        path.replaceWith(template.expression.ast`requireContext(__dirname, ${args})`);
      }
    },
  },
});
