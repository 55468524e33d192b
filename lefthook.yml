pre-commit:
  parallel: true
  jobs:
    - name: format
      run: npx oxfmt --check --no-error-on-unmatched-pattern {staged_files}
    - name: lint
      run: npm run -s lint
    - name: types
      run: npm run -s typecheck
