pre-commit:
  parallel: true
  jobs:
    - name: format
      run: npm run -s format:check
    - name: lint
      run: npm run -s lint
    - name: types
      run: npm run -s typecheck
