from concurrent.futures import ThreadPoolExecutor


def run_concurrently(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return [future.result() for future in [executor.submit(item) for item in functions]]
